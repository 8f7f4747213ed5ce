// Most desktop browsers have no share sheet.
export const canShareText = () => Boolean(navigator.share);

export async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
}
