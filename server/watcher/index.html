<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex, nofollow, noarchive" />
    <meta property="og:title" content="Sigue mi viaje en Parejo" />
    <meta property="og:description" content="Ubicación en vivo, placas y tiempo de llegada." />
    <title>Parejo</title>
    <link rel="icon" href="./favicon.svg" />
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body>
    <header>
      <div class="pill logo" role="img" aria-label="Parejo">
        <svg width="28" height="20" viewBox="0 0 28 20">
          <path d="M7 2h19q-.6 6-5 6H2q.6-6 5-6Zm0 10h19q-.6 6-5 6H2q.6-6 5-6Z" />
        </svg>
        parejo
      </div>
      <button id="language" class="pill" type="button" hidden></button>
    </header>

    <div id="map" class="map">
      <div id="street-map" class="street-map"></div>
      <svg id="overlay" class="overlay" role="img" hidden>
        <path id="route-casing" class="route-casing" />
        <path id="route" class="route" />
        <g id="pickup" hidden>
          <circle class="halo" r="11" />
          <circle class="pickup" r="5.5" />
        </g>
        <g id="dropoff" hidden>
          <rect class="dropoff" x="-9" y="-9" width="18" height="18" rx="5" />
        </g>
        <g id="passenger" hidden>
          <circle class="passenger-range" r="24" />
          <circle class="passenger" r="9" />
        </g>
        <g id="car" hidden>
          <rect class="car" x="-10" y="-18" width="20" height="36" rx="8" />
          <rect class="windshield" x="-6" y="-10" width="12" height="7" rx="2.5" />
          <rect class="rear-window" x="-5.5" y="7" width="11" height="4" rx="2" />
        </g>
      </svg>
      <div id="illustration" class="illustration" aria-hidden="true">
        <svg viewBox="0 0 24 24">
          <g class="flag-icon">
            <path
              d="M4 22V4a1 1 0 0 1 .4-.8A6 6 0 0 1 8 2c3 0 5 2 7.333 2q2 0 3.067-.8A1 1 0 0 1 20 4v10a1 1 0 0 1-.4.8A6 6 0 0 1 16 16c-3 0-5-2-8-2a6 6 0 0 0-4 1.528"
            />
          </g>
          <g class="link-icon">
            <path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20" />
          </g>
          <g class="route-icon">
            <circle cx="6" cy="19" r="3" />
            <path d="M9 19h8.5a3.5 3.5 0 0 0 0-7h-11a3.5 3.5 0 0 1 0-7H15" />
            <circle cx="18" cy="5" r="3" />
          </g>
        </svg>
      </div>
      <button id="recenter" class="pill recenter" type="button" hidden></button>
    </div>

    <main class="sheet">
      <p id="label" class="label"></p>
      <div class="row">
        <div class="grow">
          <h1 id="title" aria-live="polite">Cargando el viaje…</h1>
          <p id="subtitle" class="muted"></p>
        </div>
        <p id="eta" class="eta" role="timer" hidden><b id="eta-minutes"></b>min</p>
      </div>
      <p id="notice" class="notice" role="alert" hidden></p>
      <div id="skeleton" class="skeleton"></div>
      <div id="driver" class="card row" hidden>
        <span id="driver-initial" class="avatar" aria-hidden="true"></span>
        <div class="grow">
          <p id="driver-name" class="name"></p>
          <p class="muted caption">
            <span id="rating" hidden>
              <svg class="star" viewBox="0 0 24 24" aria-hidden="true">
                <path d="m12 2 3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1Z" />
              </svg>
              <span id="rating-average"></span> ·
            </span>
            <span id="vehicle"></span>
          </p>
        </div>
        <p id="plate" class="plate"></p>
      </div>
      <noscript
        >Activa JavaScript para seguir el viaje. Enable JavaScript to follow the trip.</noscript
      >
    </main>
  </body>
</html>
