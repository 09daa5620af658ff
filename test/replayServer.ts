export { startReplayServer } from '../dev/replay/replayServer';
