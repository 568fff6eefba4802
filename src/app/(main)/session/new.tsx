export { NewSessionScreen as default } from '../../../features/dialysis';
