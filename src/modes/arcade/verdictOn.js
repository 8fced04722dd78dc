/** How an option is marked once its question is over: `right`, `wrong` or not at all. */
export function verdictOn(index, outcome) {
  if (index === outcome?.question.rightIndex) return 'right';
  return index === outcome?.chosen ? 'wrong' : null;
}
