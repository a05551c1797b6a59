import './panel.css';

// These two match panel.css.
const PHONE_WIDTH = 390;
const MAX_PHONE_WINDOW_WIDTH = 700;

// Paper positions its menus by the window's width, which it reads from here as it loads.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => (window.innerWidth > MAX_PHONE_WINDOW_WIDTH ? PHONE_WIDTH : window.innerWidth),
});
