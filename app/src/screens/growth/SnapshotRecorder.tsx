import { useSnapshotRecorder } from '../../hooks/useSnapshotRecorder';

/** Mounted once for a signed-in user, so that the day is recorded whichever screen is open. */
export function SnapshotRecorder() {
  useSnapshotRecorder();
  return null;
}
