export const sharedCanvasParams = (session) => ({
  pairId: session.pairId,
  sessionId: session.id,
  sketchId: session.sketchId ?? undefined,
});
