export { CampScreen } from './screens/camp-screen';
