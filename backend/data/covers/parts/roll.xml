<!-- Colour: main. -->
<g>
  <rect x="-20" y="-72" width="46" height="154" rx="20" fill="#2b2118" fill-opacity=".18"/>
  <rect x="-22" y="-76" width="44" height="152" rx="19" fill="{main}" stroke="{main -14}" stroke-width="2"/>
  <path d="M-11 -60V54" stroke="{main +25}" stroke-width="7"/>
  <path d="M-21 -36Q4 -26 21 -2M-21 10Q0 18 21 40" stroke="{main -16}" stroke-width="1.8"/>
</g>
