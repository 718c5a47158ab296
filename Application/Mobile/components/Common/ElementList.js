import ScreenList from './ScreenList';

const renderElement = ({ item }) => item;

/** Virtualizes mixed rows. `elements` holds keyed elements; it may nest and hold falsy entries. */
const ElementList = ({ elements, ...listProps }) => (
  <ScreenList
    data={elements.flat(Infinity).filter(Boolean)}
    renderItem={renderElement}
    initialNumToRender={20}
    {...listProps}
  />
);

export default ElementList;
