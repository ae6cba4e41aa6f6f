/** Returns a pickTime function that acts as cancelled until setPickedTime supplies an HH:mm time. */
export function createFakeTimePicker() {
  let pickedTime = null;

  function pickTime({ time, onPick }) {
    pickTime.initialTimes.push(time);
    if (pickedTime !== null) onPick(pickedTime);
  }

  pickTime.initialTimes = [];
  pickTime.setPickedTime = (time) => {
    pickedTime = time;
  };
  return pickTime;
}
