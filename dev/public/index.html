<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rent Ledger</title>
    <script>
      // Expo's dev server answers "/" before the middleware that sets the isolation headers.
      if (!crossOriginIsolated && location.pathname === '/') {
        location.replace(`/app${location.search}`);
      }
      if (new URLSearchParams(location.search).get('width') === 'full') {
        document.documentElement.classList.add('full-width');
      }
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#e4e2db, #2d3431);
      }

      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* Containment also confines modals, which are fixed-position children of the body. */
      @media (min-width: 500px) {
        html:not(.full-width) body {
          width: 390px;
          margin: 0 auto;
          contain: strict;
          box-shadow: 0 0 32px rgb(0 0 0 / 15%);
        }
      }

      /* Makes the whole date input open the browser's calendar, as a press does on a phone. */
      input[type='date']::-webkit-calendar-picker-indicator {
        position: absolute;
        inset: 0;
        width: auto;
        height: auto;
        cursor: pointer;
      }

      :has(> input[type='date']:focus-visible) {
        outline: auto;
      }

      /* Gives react-native-web's small teal switch the size and the white thumb of a phone's. */
      div:has(> input[role='switch']) {
        zoom: 1.35;

        > :nth-child(1) {
          height: 100%;
        }

        > :nth-child(2) {
          scale: 0.82;
          background-color: white !important;
        }
      }

      /* React Navigation's web back button is smaller than a phone's. */
      [role='link'][aria-label$='back'] {
        min-width: 44px;
        min-height: 44px;
        justify-content: center;
      }

      /* Linux rarely has a font of react-native-web's system stack. Inter is the closest. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Roboto'), local('Inter'), local('Inter Regular');
      }

      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Roboto Medium'), local('Inter Medium');
      }

      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Roboto Medium'), local('Inter-SemiBold');
      }

      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Roboto Bold'), local('Inter Bold');
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
