export { explained } from './explained';
export { checkSteps, checkStepsOf } from './steps';
export { checkStory, sameStoryAnswer } from './story';
