import { rulebook, teaching } from '../../steps/step';

export const ASYMPTOTES = rulebook('asymptote', {
  ...teaching(
    {
      why: 'Where the denominator is 0 there is no output. If that factor cancels, the graph only has a hole. If it stays, the outputs grow without bound, along a vertical asymptote.',
      example: '(x - 1)/((x - 1)(x + 2)) = 1/(x + 2)',
    },
    {
      oneFraction: 'Write the formula as one fraction in lowest terms.',
      factor: 'Factor the numerator and the denominator.',
      cancel: 'Cancel the common factor.',
      vertical: 'A vertical asymptote stands wherever the denominator in lowest terms is 0: {0}.',
      noVertical: 'In lowest terms the denominator is never 0, so there is no vertical asymptote.',
      holeHeight:
        'The factor that cancelled is 0 at {0}. Put that into what is left, for the height of the hole.',
      holes: 'The graph leaves out {0|this point|these points}.',
      noHoles: 'No factor of the denominator cancels away, so the graph has no hole.',
    },
  ),
  runsAway: {
    says: '{0?As {1} nears {0}, where the domain ends, the outputs grow without bound}{0!The outputs do not run away at any end of the domain, so there is no vertical asymptote}.',
    why: 'A vertical asymptote is a line that the graph follows up or down for ever. A logarithm has one where what is inside it falls to 0.',
    example: 'y = log(x - 2)',
  },
  ...teaching(
    {
      why: 'A horizontal asymptote is a height that the graph draws near, far to the left or right. Out there, only the highest power of a polynomial matters, and a shrinking power is almost 0.',
      example: '(6x + 1)/(2x - 5) ≈ 6x/(2x)',
    },
    {
      bottomHigher:
        'The numerator has degree {0} and the denominator {1}. The denominator grows faster, so the outputs near 0.',
      sameDegree:
        'The numerator and the denominator both have degree {0}, so divide their leading coefficients.',
      topHigher:
        'The numerator has degree {0} and the denominator {1}. The numerator grows faster, so there is no horizontal asymptote.',
      settles: 'Far to the {0?right}{0!left}, the part that changes dies away, and the outputs near {1}.',
      neverSettles: 'The outputs do not level off at either end, so there is no horizontal asymptote.',
      straight: 'The graph is itself a straight line, so it draws near no other.',
    },
  ),
  ...teaching(
    {
      why: 'If the degree of the numerator is one more than that of the denominator, dividing leaves a line and a fraction that dies away. Far out, the graph follows that line.',
      example: '(x^2 + 1)/x = x + 1/x',
    },
    {
      divide: 'The degree of the numerator, {0}, is one more than that of the denominator. Divide.',
      slant: 'Far out, {0} nears 0, so the quotient is the slant asymptote.',
      noSlant:
        'The degree of the numerator, {0}, is not one more than that of the denominator, {1}, so there is no slant asymptote.',
    },
  ),
});
