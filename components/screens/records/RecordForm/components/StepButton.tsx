import {useEffect, useEffectEvent, useState, type FC} from 'react';
import {IconButton} from '@/components/blocks/IconButton/IconButton';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while it is held. */
export const StepButton: FC<StepButtonProps> = ({icon, label, onStep}) => {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      size={28}
      color="text"
      className="h-14 w-14 rounded-full bg-field"
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
};
