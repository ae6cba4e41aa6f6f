import BrowserTimeInput from './BrowserTimeInput';

export function pickTimeInBrowser({ title, time, onPick, openSheet }) {
  openSheet({
    title,
    renderContent: (closeSheet) => (
      <BrowserTimeInput
        initialTime={time}
        onConfirm={(pickedTime) => {
          onPick(pickedTime);
          closeSheet();
        }}
      />
    ),
  });
}
