<!-- Colour: main. -->
<g>
  <circle cx="3" cy="5" r="52" fill="#2b2118" fill-opacity=".17"/>
  <path d="M0 -47C34 -62 62 -34 47 0C62 34 34 62 0 47C-34 62 -62 34 -47 0C-62 -34 -34 -62 0 -47" fill="{main -6}"/>
  <circle r="41" fill="{main +22}"/>
  <path d="M-46 -22Q-42 -42 -22 -46" stroke="{main +50}" stroke-width="3"/>
</g>
