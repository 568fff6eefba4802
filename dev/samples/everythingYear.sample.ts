import { dosesAndExchanges } from './dosesAndExchanges';

export default dosesAndExchanges('Doses and exchanges, one year', 375);
