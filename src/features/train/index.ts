export { TrainScreen } from './screens/train-screen';
