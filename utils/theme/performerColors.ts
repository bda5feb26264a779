/** `name` is the translation key that screen readers announce. */
export const PERFORMER_COLORS = [
  {name: 'red', hex: '#F0443E'},
  {name: 'pink', hex: '#FF6FA5'},
  {name: 'lightPink', hex: '#FFB8D2'},
  {name: 'orange', hex: '#FF8A3D'},
  {name: 'yellow', hex: '#FFC53D'},
  {name: 'lime', hex: '#A5D83F'},
  {name: 'green', hex: '#35C48B'},
  {name: 'mint', hex: '#7FE0D0'},
  {name: 'skyBlue', hex: '#3FA9F5'},
  {name: 'blue', hex: '#3558E0'},
  {name: 'purple', hex: '#9B6BF2'},
  {name: 'lavender', hex: '#CDB8FA'},
  {name: 'white', hex: '#FFFFFF'},
  {name: 'black', hex: '#26232A'},
] as const;
