<g>
  <include part="table"/>
  <include part="chopsticks"/>
  <include part="bowl" vessel="#ddb676"/>
  <circle r="133" stroke="#c2964f" stroke-width="2"/>
  <circle r="120" fill="#b98c4a"/>
  <path d="M-90 -72V72M-60 -98V98M-30 -110V110M0 -114V114M30 -110V110M60 -98V98M90 -72V72" stroke="#cfa561" stroke-width="14"/>
  <repeat at="0 -76; 72 -24 20; 45 62 40; -45 62 10; -72 -24 30; 0 0 0 .85">
    <circle cx="3" cy="4" r="41" fill="#2b2118" fill-opacity=".2"/>
    <circle r="40" fill="#f3e5c6"/>
    <circle cx="-2" cy="-2" r="35" fill="#fdf5e2"/>
    <repeat at="0 0 0; 0 0 40; 0 0 80; 0 0 120; 0 0 160; 0 0 200; 0 0 240; 0 0 280; 0 0 320">
      <path d="M0 -5Q12 -14 8 -30" stroke="#e2cda0" stroke-width="2.2"/>
    </repeat>
    <circle r="5" fill="#e2cda0"/>
  </repeat>
  <scatter of="herb seed" count="14" area="circle 0 0 108"/>
  <include part="props" transform="scale(-1 1)"/>
</g>
