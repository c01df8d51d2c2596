:root {
  --inset-top: 47px;
  --inset-bottom: 20px;
}

@media (max-height: 700px) and (max-width: 799px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures the padding of this element, and CSS cannot set env(). */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.preview,
.phone,
.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.phone-screen {
  flex-direction: column;
  /* Clips the app without making it scrollable, and contains its fixed-position elements. */
  contain: strict;
  border-radius: inherit;
  /* As on a phone, a tap or a swipe selects no text. */
  user-select: none;
}

.phone-screen :is(input, textarea):focus {
  outline: none;
}

/*
 * On a phone, a screen that is not in front keeps its layout and is not drawn. In a browser, React
 * Navigation draws hidden tabs behind the selected one, and discards the layout of a covered screen.
 */
.phone-screen [style*='z-index: -1'] > [aria-hidden='true'],
.phone-screen [style*='display: none'][aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

.phone-screen * {
  scrollbar-width: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: var(--inset-top);
  pointer-events: none;
  /* Black over a light screen and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(20);
  mask:
    url('status-time.svg') left 48px top 56% no-repeat,
    url('status-icons.svg') right 30px top 56% no-repeat;
}

/* react-native-safe-area-context reports the size of the root element as that of the screen. */
html:has(.preview-framed),
.preview-framed .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
}

.preview-framed {
  position: fixed;
  inset: 0;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color-scheme: light dark;
  background: light-dark(#e4dfd9, #0b0a09);
}

.preview-framed .phone {
  border-radius: 46px;
  color-scheme: normal;
  box-shadow:
    0 0 0 9px #171412,
    0 0 0 11px #57504a,
    0 30px 70px 10px #1c191740;
}

.camera-image {
  position: absolute;
  width: 100%;
  height: 100%;
  box-sizing: border-box;
  padding: 0 20px 80px;
  object-fit: contain;
  background: #b5a591;
}

.camera-image[data-torch='true'] {
  filter: brightness(1.15);
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  height: 54px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f3f0eb, #2b2724);
  font:
    17px Inter_500Medium,
    system-ui,
    sans-serif;
}
