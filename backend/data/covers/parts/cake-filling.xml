<!-- Colour: main. -->
<g>
  <path d="M-109 14A112 75 0 0 0 -14 79L0 5L84 55A112 75 0 0 0 109 18" stroke="{main}" stroke-width="8"/>
</g>
