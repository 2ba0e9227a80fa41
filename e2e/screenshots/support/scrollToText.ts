import type {Step} from './steps';

export function scrollToText(text: string): Step {
  return ({page}) =>
    page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last()
      .evaluate(element => element.scrollIntoView());
}
