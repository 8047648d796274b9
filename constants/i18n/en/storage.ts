import { formatCount } from '../format';

export const storage = {
  failed: {
    title: 'Your data could not be opened',
    message: 'Nothing has been changed or deleted. Try again, or restart the app.',
  },
  newerVersion: {
    title: 'Update Tapespoon to continue',
    message: 'Your data was saved by a newer version of the app. It has been left untouched.',
  },
  writeFailed: {
    title: 'Your last change could not be saved',
    message: 'This device may be full. Free some space, then retry before you close the app.',
  },
  retried: 'Everything is saved',
  unreadable: {
    title: (count: number) => `${formatCount(count, 'saved item')} could not be read`,
    message: 'Nothing was deleted, and everything else opened. A backup can bring it back.',
  },
};
