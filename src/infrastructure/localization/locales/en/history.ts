export const history = {
  entry: 'Service history PDF',
  about: 'For a buyer, with receipts',
};
