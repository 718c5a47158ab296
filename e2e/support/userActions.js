export const findButton = (page, name) => page.getByRole('button', { name, exact: true }).first();

export const pressButtons = async (page, ...names) => {
  for (const name of names) await findButton(page, name).click();
};

/** Button names that capture each sample, starting from the Library. */
export const SAMPLE_FLOWS = {
  menu: ['New capture', 'Menu', 'Photos', 'Portuguese menu'],
  meeting: ['New capture', 'Meeting', 'Audio file', 'Launch meeting.m4a'],
  study: ['New capture', 'Study', 'Photos', 'Biology slides'],
  document: ['New capture', 'Document', 'Photos', 'Electricity bill'],
};

export const acceptUploadNotice = (page) => pressButtons(page, 'Agree and continue');

export const waitForCard = (page) => findButton(page, 'More actions').waitFor();
