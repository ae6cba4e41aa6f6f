import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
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
const LATE_TAP_INTERVAL_MS = 600;

/** Returns true after `timeoutMs`, and calls `onHide` LATE_TAP_INTERVAL_MS later. */
function useHasExpired(timeoutMs, onHide) {
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    const timeoutIds = [
      setTimeout(() => setHasExpired(true), timeoutMs),
      setTimeout(onHide, timeoutMs + LATE_TAP_INTERVAL_MS),
    ];
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [timeoutMs, onHide]);
  return hasExpired;
}

/** `amountYen` is formatted here, so that hiding amounts also covers a toast that is showing. */
function ToastBar({ message, amountYen, detail, canUndo, isError, isLastEdit, onHide }) {
  const { tw } = useTheme();
  const { formatYen } = useYenFormatter();
  const { undoLastEdit } = useActions();
  const { blockTouches } = useOverlays();
  const text = joinCaption(message, amountYen !== undefined && formatYen(amountYen));
  const timeoutMs = canUndo || isError || detail ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
  const hasExpired = useHasExpired(timeoutMs, onHide);

  useAnnouncement(joinAccessibilityLabel(text, detail));

  function dismissToast() {
    blockTouches();
    onHide();
  }

  function undoEdit() {
    undoLastEdit();
    dismissToast();
  }

  // Absorbs a tap that was aimed at Undo, and would otherwise hit the control beneath it.
  if (hasExpired) return canUndo ? <View collapsable={false} style={tw`h-18`} /> : null;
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
        onPress={dismissToast}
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
      {canUndo && isLastEdit && (
        <InlineAction label="Undo" color="inverseAction" onPress={undoEdit} />
      )}
    </ScaleInView>
  );
}

/** Unless it reports an error, a toast waits until the edits made before it are stored. */
export default function Toast(props) {
  const editCount = useAppStore((state) => state.editCount);
  const [initialEditCount] = useState(editCount);
  const isStored = useAppStore((state) => state.savedEditCount >= initialEditCount);
  if (!isStored && !props.isError) return null;
  return <ToastBar {...props} isLastEdit={editCount === initialEditCount} />;
}
