// The recogniser writes a comma with no gap after it as it is. It may part a list, thousands or a decimal.

const POINT_OR_SET = /(?<=^|[;=∪{,A-Z])[([][^()[\]+=]*[)\]](?=$|[;∪},.?])|\{[^}]*\}/g;
const NUMBER_WITH_COMMAS = /\d+(?:,\d+)+/g;
const LISTS_WITHOUT_GAPS = /,[-±]\d/;
const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+$/;

function withListsMarked(maths: string): string {
  return maths
    .replace(POINT_OR_SET, (list) =>
      list.includes(';') && !list.startsWith('{') ? list : list.replace(/,/g, ';'),
    )
    .replace(/(?<!\d),|,(?!\d)/g, ';');
}

/** Whether some comma in the maths can only be a decimal point, so that all its others are too. */
export function hasDecimalCommas(maths: string): boolean {
  if (LISTS_WITHOUT_GAPS.test(maths.replace(POINT_OR_SET, ''))) return false;
  const numbers = withListsMarked(maths).match(NUMBER_WITH_COMMAS) ?? [];
  return numbers.some((number) => !THOUSANDS.test(number) && number.split(',').length === 2);
}

/** Leaves a comma only between thousands. One that parts a list becomes `;`, and a decimal one a point. */
export function withCommasSettled(maths: string, areDecimal: boolean): string {
  return withListsMarked(maths).replace(NUMBER_WITH_COMMAS, (number) => {
    if (areDecimal && number.split(',').length === 2) return number.replace(',', '.');
    return THOUSANDS.test(number) ? number : number.replace(/,/g, ';');
  });
}
