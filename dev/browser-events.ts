/** Gives clicks the `timestamp` of a phone's touch events, by which a double tap is detected. */
export function addClickTimestamps(): void {
  const addTimestamp = (event: MouseEvent): void => {
    Object.assign(event, { timestamp: event.timeStamp });
  };
  window.addEventListener('click', addTimestamp, { capture: true });
}
