.page {
  display: grid;
  grid-template: "intro" "app" "mail" "payer" "sms" / minmax(0, 1fr);
  gap: 16px;
  max-width: 1400px;
  margin: auto;
  padding: 16px;
}

.intro {
  grid-area: intro;
  display: grid;
  gap: 12px;
  align-content: start;
}

.title {
  flex: 1 1 300px;
  display: grid;
  gap: 6px;
  justify-items: start;
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 12px;
}

.steps > li {
  gap: 2px;
  padding: 14px 16px;
  border-radius: 18px;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-right: -8px;
}

/* Edge to edge on a phone, where a frame would leave the app too narrow. */
.app {
  grid-area: app;
  justify-self: center;
  align-self: start;
  width: min(390px, 100vw);
  margin-inline: -16px;
  border-block: 1px solid var(--border);
}

.app iframe {
  display: block;
  width: 100%;
  height: 844px;
  border: 0;
}

.payer {
  grid-area: payer;
}

.mail,
.sms {
  display: grid;
  grid-template-rows: minmax(0, 1fr);
}

.mail {
  grid-area: mail;
  --list-height: 140px;
}

.sms {
  grid-area: sms;
  --list-height: 320px;
}

@media (min-width: 460px) {
  .app {
    box-sizing: content-box;
    margin: 0;
    overflow: hidden;
    border: 10px solid var(--bezel);
    border-radius: 40px;
    box-shadow: 0 24px 64px var(--wash);
  }
}

@media (min-width: 820px) {
  .page {
    grid-template: "app intro" auto "app mail" auto "app payer" auto "app sms" 1fr / auto minmax(0, 1fr);
    column-gap: 28px;
  }

  .app {
    position: sticky;
    top: 16px;
  }
}

@media (min-width: 1180px) {
  .page {
    grid-template:
      "app intro intro" auto "app payer mail" minmax(0, 2fr) "app payer sms" minmax(0, 3fr)
      / auto 360px minmax(0, 1fr);
    height: 896px;
    gap: 16px;
  }

  .app {
    margin-right: 12px;
  }

  .mail,
  .sms {
    --list-height: none;
  }
}
