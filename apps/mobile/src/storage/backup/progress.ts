/** Reports progress in whole percents and only forward, so that the screen redraws seldom. */
export function createProgress(onProgress?: (share: number) => void) {
  let reported = 0;
  return (share: number) => {
    const percent = Math.floor(share * 100);
    if (percent <= reported) return;
    reported = percent;
    onProgress?.(percent / 100);
  };
}
