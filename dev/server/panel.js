const devices = await (await fetch('/preview/devices.json')).json();
const frame = document.querySelector('iframe');
const form = document.querySelector('form');

const readForm = () => Object.fromEntries(new FormData(form));

function readBillingSwitches() {
  const values = readForm();
  return {
    purchaseOutcome: values.purchaseOutcome,
    delayMs: Number(values.delayMs),
    isTrialEligible: !values.isTrialUsed,
    isOffline: Boolean(values.isOffline),
    isRefusing: Boolean(values.isRefusing),
  };
}

function restartApp() {
  const values = readForm();
  const {width, height, insets} = devices[values.device];
  const options = {
    insets,
    language: values.language,
    family: values.family || undefined,
    microphone: values.microphone || undefined,
    notifications: values.notifications,
    plan: values.plan,
    billing: readBillingSwitches(),
  };
  frame.width = width;
  frame.height = height;
  frame.src = `/preview/frame?liveReload&${new URLSearchParams({options: JSON.stringify(options)})}`;
}

function updateTestStore({target}) {
  const billing = frame.contentWindow.previewServices?.billing;
  if (!billing) {
    restartApp();
    return;
  }
  billing.configure(readBillingSwitches());
  if (target.name === 'plan') {
    billing.setOwnedProduct(target.value);
  }
}

document.getElementById('device').onchange = restartApp;
document.getElementById('store').onchange = updateTestStore;
restartApp();
