<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homeward control panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="panel.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <header>
      <h1>Homeward control panel</h1>
      <p>A development tool. Every person and compound here is demo data.</p>
      <label>
        Permission prompts
        <select id="permission-answer">
          <option value="granted">Allow</option>
          <option value="denied">Deny</option>
        </select>
      </label>
      <label>
        Location
        <select id="location">
          <option value="garden">In the garden</option>
          <option value="insideFence">20 m inside the fence</option>
          <option value="outsideFence">20 m outside the fence</option>
          <option value="noSignal">No signal</option>
        </select>
      </label>
      <label>
        Fake payment gateway
        <select id="payment-gateway">
          <option value="reachable">Reachable</option>
          <option value="unreachable">Unreachable</option>
        </select>
      </label>
    </header>
    <main>
      <section class="phone">
        <h2>Phone 1</h2>
        <iframe name="phone-1" title="Phone 1"></iframe>
      </section>
      <section class="phone">
        <h2>Phone 2</h2>
        <iframe name="phone-2" title="Phone 2"></iframe>
      </section>
      <div class="tools">
        <section>
          <h2>Inbox</h2>
          <ul id="emails" data-empty-text="Sign-in codes and notifications arrive here."></ul>
        </section>
        <section>
          <h2>Gate unit</h2>
          <iframe id="gate-unit" src="gate/" title="Gate unit"></iframe>
          <ul id="credentials"></ul>
        </section>
        <section>
          <h2>Doors</h2>
          <ul id="doors"></ul>
        </section>
        <section>
          <h2>Face terminals</h2>
          <ul id="faces" data-empty-text="Approved faces appear here."></ul>
        </section>
        <section>
          <h2>
            Payments · <a href="demo-statement.csv" download>bank statement for these transfers</a>
          </h2>
          <ul id="payments" data-empty-text="Processing payments appear here."></ul>
        </section>
        <section>
          <h2>Demo accounts</h2>
          <ul id="accounts"></ul>
        </section>
      </div>
    </main>
    <template id="row">
      <li>
        <div><strong></strong><small></small></div>
      </li>
    </template>
    <template id="door-behavior">
      <select aria-label="Controller behavior">
        <option value="normal">Online</option>
        <option value="slow">Answers after 2 s</option>
        <option value="silent">Never answers</option>
        <option value="rejecting">Rejects commands</option>
        <option value="offline">Offline</option>
      </select>
    </template>
  </body>
</html>
