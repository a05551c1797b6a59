import './panel.css';

// These two match panel.css.
const PHONE_WIDTH = 390;
const MAX_PHONE_WINDOW_WIDTH = 700;

// Paper positions its menus by the window's width, which react-native-web reads from here.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => (window.innerWidth > MAX_PHONE_WINDOW_WIDTH ? PHONE_WIDTH : window.innerWidth),
});
window.visualViewport?.dispatchEvent(new Event('resize'));
