import { anyUnit, unitOfMeasure } from '../units';

const NAME = anyUnit(({ one, many, shortForms }) => [one, many, ...shortForms]);
const UNIT = String.raw`(?:(?:square|sq\.?|cubic|cu\.?) )?${NAME}(?:\.(?= [a-z(]|[/^]))?(?:\^[23]|[²³])?`;
const MEASURE = String.raw`(?:mph|km?ph|${UNIT}(?:(?: ?/ ?| per )${UNIT})?)(?![\w^(/])`;
const AMOUNT = String.raw`[\d½¼¾][ -]?`;
/** "3 T/yd^2 (tons per square yard)" says what its short form means. */
const GLOSSED = new RegExp(String.raw`(?<=\d | to )[a-z][a-z/^23.]* \((${MEASURE})\)`, 'gi');
const FRAMES = [
  String.raw`(${AMOUNT})(${MEASURE})( (?:to|into|in|as) | ?= ?(?:[?□]|_+|how many) ?)(${MEASURE})(?= ?[.?,]|$|\n| [a-z]{2})`,
  String.raw`(how many )(${MEASURE})((?: [a-z]+){1,3} [\d.,/ ]*${AMOUNT})(${MEASURE})`,
  String.raw`(${AMOUNT})(${MEASURE})((?: (?:to|per|in|for|on) | ?: ?)[\d.,/ ]*${AMOUNT})(${MEASURE})`,
].map((source) => new RegExp(source, 'i'));
const SPEEDS: Readonly<Record<string, string>> = { mph: 'mi/h', kph: 'km/h', kmph: 'km/h' };

function spelledUnit(written: string, isPer: boolean): string {
  const [, prefix = '', name = '', exponent = ''] =
    /^(?:(sq|cu)\S* )?([a-z]+)\.?\^?(.*)$/i.exec(written.trim()) ?? [];
  const unit = unitOfMeasure(name);
  const isSpelled = unit && !unit.shortForms.includes(name.toLowerCase());
  const word = isSpelled ? name : ((isPer ? unit?.one : unit?.many) ?? name);
  const power = /sq|[2²]/i.test(prefix + exponent) ? 'square ' : prefix + exponent === '' ? '' : 'cubic ';
  return power + word;
}

function spelled(measure: string): string {
  const [top = '', bottom] = (SPEEDS[measure.toLowerCase()] ?? measure).split(/\/| per /i);
  return spelledUnit(top, false) + (bottom ? ` per ${spelledUnit(bottom, true)}` : '');
}

function withSpelledSigns(text: string): string {
  const scale = (letter: string): string => ` degrees ${letter === 'C' ? 'Celsius' : 'Fahrenheit'}`;
  return text
    .replace(/ ?∝ ?/g, ' is proportional to ')
    .replace(
      / ?° ?([CF])\b(?:(?=.*(?:°|[Cc]elsius|[Ff]ahrenheit))|(?<=degrees .*|° ?[CF].+))/g,
      (_, letter: string) => scale(letter),
    );
}

/** Where two measures are converted or compared, their units in words: as maths, 5 km/h would be 5 × k × m ÷ h. */
export function withSpelledUnits(written: string): string {
  const text = withSpelledSigns(/convert/i.test(written) ? written.replace(GLOSSED, '$1') : written);
  const frame =
    /\d/.test(text) && /[a-z]{2}/i.test(text) ? FRAMES.find((each) => each.test(text)) : undefined;
  if (!frame) return text;
  return text.replace(frame, (whole, start: string, first: string, between: string, second: string) => {
    // In 6m : 9m the letter may as well be a variable.
    if (first.length === 1 && second.length === 1 && (first === second || !/convert|change/i.test(text)))
      return whole;
    const link = /=/.test(between)
      ? 'to'
      : between.replace(':', ' to ').replace(/\s+/g, ' ').replace(/-$/, '').trim();
    return `${start.replace(/[ -]$/, '')} ${spelled(first)} ${link} ${spelled(second)}`;
  });
}
