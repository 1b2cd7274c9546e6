export { getCalloutIntervalMs, getTotalDurationSec } from './timing';
