import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import InlineAction from '../common/InlineAction';
import ScaleInView from './ScaleInView';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;

/** `amountYen` is formatted here, so that hiding amounts also covers a toast that is showing. */
export default function Toast({ message, amountYen, detail, canUndo, isError, onHide }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  const { undoLastEdit } = useActions();
  const undoAppData = useAppStore((state) => state.undoAppData);
  // After a later edit, Undo would revert that edit instead of the one in this toast.
  const [initialUndoAppData] = useState(undoAppData);
  const isUndoAvailable = undoAppData === initialUndoAppData;
  const text = joinCaption(message, amountYen !== undefined && formatYen(amountYen));
  const timeoutMs = canUndo || isError || detail ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;

  useAnnouncement(joinAccessibilityLabel(text, detail));

  useEffect(() => {
    const timeoutId = setTimeout(onHide, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs, onHide]);

  function undoAndHide() {
    undoLastEdit();
    onHide();
  }

  return (
    <ScaleInView
      role="status"
      style={tw`flex-row items-center gap-2.5 rounded-button bg-inverse px-4`}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'inverseAction' : 'inverseAccent'}
        size={22}
      />
      <Pressable
        accessibilityHint="Dismisses this message"
        onPress={onHide}
        style={tw`flex-1 py-3`}
      >
        <AppText color="onInverse" isCompact>
          {text}
        </AppText>
        {detail && (
          <Caption color="onInverse" isCompact>
            {detail}
          </Caption>
        )}
      </Pressable>
      {canUndo && isUndoAvailable && (
        <InlineAction label="Undo" color="inverseAction" onPress={undoAndHide} />
      )}
    </ScaleInView>
  );
}
