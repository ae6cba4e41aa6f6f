/** Returns a pickTime function that acts as cancelled until setPickedTime supplies an HH:mm time. */
export function createFakeTimePicker() {
  let pickedTime = null;

  function pickTime({ onPick }) {
    if (pickedTime !== null) onPick(pickedTime);
  }

  pickTime.setPickedTime = (time) => {
    pickedTime = time;
  };
  return pickTime;
}
