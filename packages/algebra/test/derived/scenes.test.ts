import { declines, table } from '../table';

const CAR = 'The value of a car is V(t) = 20000(0.9)^t, where t is the number of years after it was bought.';
const BALL =
  'The height of a ball, in feet, is given by h(t) = -16t^2 + 144, where t is the time in seconds.';
const PIE =
  'The temperature of a pie, in degrees Celsius, is T(t) = 20 + 80e^(-0.1t), where t is in minutes.';

table([
  [`${CAR} How much is the car worth after 2 years?`, '16200', '18000'],
  [`${CAR} What was the value of the car when it was bought?`, '20000', '18000'],
  [`${CAR} What is the annual percent of decrease?`, '10% decay', '90%'],
  [`${BALL} What is the average rate of change of the height from t = 1 to t = 3?`, '-64', '64'],
  [
    'The population of a city is P(t) = 4000 + 50t, where t is the number of years since 2010. What is the population in 2015?',
    '4250',
    '104750',
  ],
  ['A rectangle has a length of 3x + 2 and a width of x - 4. What is its area?', '3x^2 - 10x - 8', '8x - 4'],
]);

declines([
  `${CAR} What is the value of the car after 18 months?`,
  `${CAR} What is the monthly percent of decrease?`,
  `A shop owns 3 cars. ${CAR} Find the value of the cars after 2 years.`,
  `${BALL} What is the height of the ball 1 second after it bounces?`,
  `${PIE} How long will it take the pie to cool to 90°F?`,
  'The balance of an account is A = 500(1.01)^(12t), where t is the time in years. What is the annual interest rate?',
  'A rectangle has a length of 3x and a width of x. What is half its area?',
]);
