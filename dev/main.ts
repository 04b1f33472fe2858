import { renderApp } from '../desktop/renderApp';
import { browserServices } from '../desktop/services';
import { shouldShowPhoneFrame, showPhoneFrame } from './phoneFrame';
import { createPositionStandIn } from './positionStandIn';

const url = new URL(window.location.href);

if (shouldShowPhoneFrame(url)) {
  showPhoneFrame(url);
} else {
  renderApp({ ...browserServices, getPosition: createPositionStandIn(url.searchParams.get('location')) });
}
