export const csvFile = (content: string | Buffer, name = 'history.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});
