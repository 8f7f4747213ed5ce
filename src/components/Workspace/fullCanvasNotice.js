export const fullCanvasNotice = (startNew, detail = 'Save it and start a new one.') => ({
  tone: 'warning',
  text: `This canvas is full. ${detail}`,
  action: { label: 'New canvas', onPress: startNew },
});
