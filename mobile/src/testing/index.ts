export { renderApp } from './renderApp';
export { pickDate, pickTime, pressButton, pressControl, typeText, waitForTabTransition } from './userActions';
