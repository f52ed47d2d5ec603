<!-- Colours: main, crust. -->
<g>
  <path d="M-52 18C-52 -46 52 -46 52 18Q0 40 -52 18" fill="#2b2118" fill-opacity=".18" transform="translate(2 4)"/>
  <path d="M-52 18Q-58 4 -47 -3Q-48 -18 -33 -20Q-28 -34 -13 -30Q0 -40 13 -30Q28 -34 33 -20Q48 -18 47 -3Q58 4 52 18Q0 38 -52 18" fill="{main -6}" stroke="{main -16}" stroke-width="1.5"/>
  <path d="M-43 18C-38 -26 38 -26 43 18Q0 35 -43 18" fill="{main +14}"/>
  <path d="M-46 -2l9 6M-32 -19l7 9M-13 -29l3 11M13 -29l-3 11M32 -19l-7 9M46 -2l-9 6" stroke="{main -20}" stroke-width="2"/>
  <ellipse cy="13" rx="27" ry="9" fill="{crust}" fill-opacity=".45"/>
  <ellipse cy="14" rx="16" ry="5" fill="{crust}" fill-opacity=".5"/>
</g>
