<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Solfari preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 24px;
        align-items: flex-start;
        justify-content: center;
        margin: 24px;
        background: #edf2f7;
        color: #2d3748;
        font: 14px system-ui;
      }
      iframe {
        flex: none;
        border: 10px solid #1a202c;
        border-radius: 34px;
        background: #fff;
      }
      form {
        display: grid;
        gap: 12px;
        width: 270px;
      }
      fieldset {
        display: grid;
        gap: 8px;
        border: 0;
        border-radius: 12px;
        background: #fff;
      }
      legend {
        font-weight: 700;
      }
      label {
        display: flex;
        gap: 8px;
        align-items: center;
        justify-content: space-between;
      }
    </style>
  </head>
  <body>
    <iframe title="Solfari" allow="microphone; midi; autoplay"></iframe>
    <form>
      <fieldset id="device">
        <legend>Device (restarts the app)</legend>
        <label
          >Size
          <select name="device">
            <option value="phone">Phone 844×390</option>
            <option value="smallPhone">Phone 667×375</option>
            <option value="tablet">Tablet 1180×820</option>
            <option value="tabletPortrait">Tablet 820×1180</option>
          </select></label
        >
        <label
          >Language
          <select name="language">
            <option value="en">English</option>
            <option value="vi">Tiếng Việt</option>
          </select></label
        >
        <label
          >Data
          <select name="family">
            <option value="">Saved in this browser</option>
            <option value="empty">Fresh install</option>
            <option value="newChild">One new child</option>
            <option value="family">Three children</option>
            <option value="longNames">Four long names</option>
            <option value="tenYears">Ten years of history</option>
          </select></label
        >
        <label
          >Microphone
          <select name="microphone">
            <option value="">Ask the browser</option>
            <option>denied</option>
            <option>unavailable</option>
          </select></label
        >
        <label
          >Notifications
          <select name="notifications">
            <option>granted</option>
            <option>denied</option>
          </select></label
        >
      </fieldset>
      <fieldset id="store">
        <legend>Test store</legend>
        <label
          >Account owns
          <select name="plan">
            <option>none</option>
            <option>monthly</option>
            <option>yearly</option>
            <option>lifetime</option>
          </select></label
        >
        <label
          >Purchase ends
          <select name="purchaseOutcome">
            <option>purchased</option>
            <option>cancelled</option>
            <option>pending</option>
          </select></label
        >
        <label
          >Delay
          <select name="delayMs">
            <option value="0">none</option>
            <option value="2000">2 s</option>
            <option value="20000">20 s</option>
          </select></label
        >
        <label>Trial used <input type="checkbox" name="isTrialUsed" /></label>
        <label>Offline <input type="checkbox" name="isOffline" /></label>
        <label>Refuses <input type="checkbox" name="isRefusing" /></label>
      </fieldset>
    </form>
    <script type="module" src="/preview/panel.js"></script>
  </body>
</html>
