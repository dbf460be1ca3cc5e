const query = new URLSearchParams(location.search);
const isProduction = query.has('production');
const entry = query.get('entry') ?? 'preview';
const bundleUrl = `${location.origin}/dev/${entry}.bundle?platform=web&dev=${!isProduction}&minify=false&lazy=false`;

/** The browser has no Fast Refresh, so an edit reloads the frame. */
function reloadOnEdit() {
  const socket = new WebSocket(`ws://${location.host}/hot`);
  socket.onopen = () =>
    socket.send(
      JSON.stringify({type: 'register-entrypoints', entryPoints: [bundleUrl]}),
    );
  socket.onmessage = ({data}) => {
    const {type, body} = JSON.parse(data);
    if (type === 'update' && !body.isInitialUpdate) {
      location.reload();
    }
  };
}

/** Has Metro build the bundle, which it then serves from memory, and shows its count of finished modules. */
async function buildBundle() {
  const progressBar = document.querySelector('progress');
  const response = await fetch(bundleUrl, {
    headers: {Accept: 'multipart/mixed'},
  });
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    const percentMatch = part.value.match(/"percent":(\d+)/);
    if (percentMatch) {
      progressBar.value = Number(percentMatch[1]) / 100;
    }
  }
}

async function showBuildError() {
  const {message} = await (await fetch(bundleUrl)).json();
  document.getElementById('loading').textContent = message;
  console.error(message);
}

// A browser scrolls a clipping view to reveal a focused child. A phone never does.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (
      target instanceof Element &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTo(0, 0);
    }
  },
  true,
);

// A phone has its fonts before the first render.
await Promise.all([...document.fonts].map(font => font.load()));

if (query.has('liveReload')) {
  await buildBundle();
}

const script = document.createElement('script');
script.src = bundleUrl;
script.onerror = showBuildError;
if (query.has('liveReload')) {
  script.onload = reloadOnEdit;
}
document.body.append(script);
