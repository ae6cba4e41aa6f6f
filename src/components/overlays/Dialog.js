import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import IconTile from '../common/IconTile';
import LabelledInput from '../forms/LabelledInput';
import DialogChoices from './DialogChoices';
import ScaleInView from './ScaleInView';

/** Ignores the differences that keyboards introduce: width, case, curly quotes and outer spaces. */
function normalizeTypedText(text) {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim().toLowerCase();
}

/**
 * Without a `confirmLabel` the dialog only informs. `confirmationText` must be typed before the
 * dialog confirms. With `choices` (see DialogChoices), of which the first starts selected, confirming
 * passes the selected value to `onClose` instead of true. `dangerAction`, a `{ label, value }`, is a
 * third button that passes its value.
 */
export default function Dialog({
  icon,
  isDestructive,
  tone = isDestructive ? 'danger' : 'accent',
  title,
  message,
  content,
  choices,
  confirmLabel,
  cancelLabel = confirmLabel ? 'Cancel' : 'OK',
  confirmationText,
  dangerAction,
  onClose,
}) {
  const { tw } = useTheme();
  const [selectedValue, setSelectedValue] = useState(choices?.[0].value);
  const [typedText, setTypedText] = useState('');
  const [errorMessage, setErrorMessage] = useState();
  const cancelDialog = () => onClose(false);
  useAndroidBack(cancelDialog);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function confirmDialog() {
    if (
      confirmationText &&
      normalizeTypedText(typedText) !== normalizeTypedText(confirmationText)
    ) {
      setErrorMessage('That does not match.');
    } else {
      onClose(choices ? selectedValue : true);
    }
  }

  function updateTypedText(text) {
    setTypedText(text);
    setErrorMessage(undefined);
  }

  const cancelButton = { label: cancelLabel, onPress: cancelDialog };
  const primaryButton = confirmLabel
    ? { label: confirmLabel, onPress: confirmDialog }
    : cancelButton;

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`absolute inset-0 bg-backdrop`}>
      <SafeAreaView style={tw`flex-1 items-center justify-center p-4`}>
        <ScaleInView
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          style={tw`max-h-full w-full max-w-100 rounded-sheet bg-surface`}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-5 pt-5`}
          >
            {icon && <IconTile icon={icon} tone={tone} size={52} />}
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
            {message && <AppText color="muted">{message}</AppText>}
            {content && <View style={tw`rounded-card bg-page px-3.5`}>{content}</View>}
            {choices && (
              <DialogChoices
                label={title}
                choices={choices}
                value={selectedValue}
                onChange={setSelectedValue}
              />
            )}
          </ScrollView>
          <View style={tw`gap-3 px-5 pb-5 pt-4`}>
            {confirmationText && (
              <LabelledInput
                label={`Type “${confirmationText}” to confirm`}
                value={typedText}
                errorMessage={errorMessage}
                autoCapitalize="none"
                onChangeText={updateTypedText}
              />
            )}
            <ButtonRow>
              {confirmLabel && <Button variant="outline" {...cancelButton} />}
              <Button variant={isDestructive ? 'danger' : 'primary'} {...primaryButton} />
            </ButtonRow>
            {dangerAction && (
              <Button
                variant="dangerText"
                label={dangerAction.label}
                style={tw`-mb-2`}
                onPress={() => onClose(dangerAction.value)}
              />
            )}
          </View>
        </ScaleInView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
