export const data = { title: 'Your data' };
