export const earCheck = {
  title: 'Ear check',
  ear: 'Ear',
  previousRating: '%{day}: %{rating}',
  previousToday: 'Earlier today',
  min: 'None',
  max: 'Worst',
  save: 'Save ear check',
  delete: 'Delete ear check',
  deleted: 'Ear check deleted',
};
