/** Stops the world from being built around a step that failed. */
export const bodyOf = async <Body>(
  request: Promise<{ status: number; body: Body }>,
) => {
  const { status, body } = await request;
  if (status !== 200) {
    throw new Error(`A step got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
};
