<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="content-security-policy"
      content="default-src 'none'; script-src SCRIPT_HASH; style-src STYLE_HASH; connect-src 'self'; img-src data:; base-uri 'none'; form-action 'none'; require-trusted-types-for 'script'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Transfer</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="main.css" />
  </head>
  <body>
    <header>
      <svg class="badge" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M8 3 4 7l4 4M4 7h16M16 21l4-4-4-4M20 17H4" />
      </svg>
      <h1>Transfer</h1>
      <p id="connected">Encrypted end to end</p>
    </header>

    <main>
      <form id="pairing" class="card" autocomplete="off">
        <h2><label for="code">Enter the six words</label></h2>
        <p class="muted">
          The phone shows them once you have compared this page’s certificate with the fingerprint
          on its screen.
        </p>
        <input
          id="code"
          autofocus
          autocapitalize="none"
          autocomplete="off"
          autocorrect="off"
          spellcheck="false"
          maxlength="200"
          aria-describedby="error"
        />
        <ol aria-hidden="true">
          <li></li>
          <li></li>
          <li></li>
          <li></li>
          <li></li>
          <li></li>
        </ol>
        <p id="error" role="alert"></p>
        <button class="primary">Connect</button>
        <noscript>This page needs JavaScript, since it does the encrypting itself.</noscript>
        <small class="muted">Word list by the Electronic Frontier Foundation, CC BY 4.0.</small>
      </form>

      <div id="alerts" role="alert">
        <p id="disconnected">
          <strong>The phone is not answering.</strong> If the transfer has ended, close this tab. A
          new one has a new address and new words.
        </p>
      </div>

      <div id="files" hidden>
        <section class="card">
          <div class="heading">
            <h2>To the phone</h2>
            <button id="retry-all">Retry all</button>
          </div>
          <label id="drop-zone">
            <svg class="badge" viewBox="0 0 24 24" aria-hidden="true">
              <path d="M12 16V4M7 9l5-5 5 5M4 20h16" />
            </svg>
            <strong>Drop files here</strong>
            <span class="muted">or <u>choose files</u></span>
            <small class="muted">They are encrypted before they leave.</small>
            <input id="file-input" type="file" multiple aria-label="Choose files" />
          </label>
          <ul id="uploads" aria-label="Files to the phone"></ul>
        </section>

        <section class="card">
          <div class="heading">
            <h2>From the phone</h2>
            <button id="save-all" class="primary" hidden>Save all</button>
          </div>
          <div id="downloads-empty">
            <svg class="badge" viewBox="0 0 24 24" aria-hidden="true">
              <path d="M12 4v12M7 11l5 5 5-5M4 20h16" />
            </svg>
            <strong>No files yet</strong>
            <span class="muted">Tap “Choose files” on the phone, and they appear here.</span>
          </div>
          <ul id="downloads" aria-label="Files from the phone"></ul>
          <small class="muted">A file that you save here is no longer encrypted.</small>
        </section>
      </div>
    </main>

    <template id="row">
      <li>
        <div>
          <bdi class="name"></bdi>
          <progress></progress>
          <p class="status"></p>
        </div>
        <button></button>
      </li>
    </template>
    <script type="module" src="main.js"></script>
  </body>
</html>
