export const returnToLibrary = (navigation) => navigation.popTo('Tabs', { screen: 'Library' });
