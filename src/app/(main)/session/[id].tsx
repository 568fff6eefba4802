export { EditSessionScreen as default } from '../../../features/dialysis';
