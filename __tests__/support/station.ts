import { demoStation } from '../../tools/demo/station';

// Nothing listens here: fetch and the player's native side are both doubles.
export default demoStation('http://127.0.0.1:9');
