import { Children, Profiler } from 'react';

const { Text: AppText } = jest.requireActual('@/components/common/Text');

export const onTextRender = jest.fn();

/** Replaces the app's `Text` and reports the content of each render to `onTextRender`. */
export function Text(props) {
  const content = Children.toArray(props.children)
    .filter((child) => typeof child !== 'object')
    .join('');

  return (
    <Profiler id={content} onRender={() => onTextRender(content)}>
      <AppText {...props} />
    </Profiler>
  );
}

/** Return the distinct texts that have rendered since `onTextRender` was cleared. */
export function getRenderedTexts() {
  return [...new Set(onTextRender.mock.calls.map(([content]) => content))];
}
