<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer chat widget</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/styles/base.css" />
    <link rel="stylesheet" href="/widget.css" />
    <script src="/widget.js" defer></script>
  </head>
  <body>
    <aside>
      <p class="label">Development stand-in</p>
      <h1>Write to a store as its customer</h1>
      <p>
        This page plays the chat widget on a store’s website. What you send here appears in the
        Shopbell app. Each browser tab is a different customer.
      </p>
    </aside>

    <main class="card">
      <form id="visitor-form" hidden>
        <h2>Chat with us</h2>
        <label
          >Store
          <select name="store"></select
        ></label>
        <label>Your name <input name="name" required maxlength="100" value="Maya Okafor" /></label>
        <label>Email (optional) <input name="email" type="email" /></label>
        <button class="primary">Start chat</button>
      </form>

      <section id="chat" hidden>
        <header>
          <div>
            <h2 id="store-name"></h2>
            <small id="connection-status" role="status">Connecting…</small>
          </div>
          <button id="new-customer" class="link">New customer</button>
          <button id="erase-data" class="link danger">Erase my data</button>
        </header>
        <div id="history">
          <div>
            <button id="load-earlier" class="link" hidden>Show earlier messages</button>
            <ol id="messages" aria-label="Messages"></ol>
            <small id="typing" hidden>An agent is typing…</small>
          </div>
        </div>
        <form id="composer">
          <p id="selected-files" hidden></p>
          <input id="files" type="file" multiple hidden />
          <button id="attach" type="button">Attach</button>
          <input
            id="text"
            aria-label="Message"
            placeholder="Write a message"
            autocomplete="off"
            dir="auto"
          />
          <button id="send" class="primary">Send</button>
        </form>
      </section>

      <p id="error" role="alert" hidden></p>
    </main>
  </body>
</html>
