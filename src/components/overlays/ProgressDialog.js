import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import ProgressBar from '~components/feedback/ProgressBar';
import {ANIMATION_MS} from '~theme/metrics';
import Dialog from './Dialog';

/**
 * Blocks the app while `task(reportProgress)` runs, and closes with its settled
 * promise. `reportProgress` takes a fraction from 0 to 1.
 */
const ProgressDialog = ({icon, title, task, onClose}) => {
  const [percent, setPercent] = useState(0);

  const runTask = useEffectEvent(async () => {
    const result = task(fraction => setPercent(Math.round(fraction * 100)));
    await Promise.allSettled([result]);
    onClose(result);
  });

  // The dialog appears first, because a task may block the JavaScript thread.
  useEffect(() => {
    const timer = setTimeout(() => runTask(), ANIMATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Dialog icon={icon} title={title} message="Keep the app open.">
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}>
        <ProgressBar fraction={percent / 100} />
      </View>
    </Dialog>
  );
};

export default ProgressDialog;
