import { dosesAndExchanges } from './dosesAndExchanges';

export default dosesAndExchanges('Doses and exchanges, ten years', 3750);
