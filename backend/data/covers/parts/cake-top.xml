<!-- Colour: main. -->
<g>
  <path d="M0 -28L-14 46A112 75 0 1 1 84 22z" fill="{main -8}" stroke="{main -8}" stroke-width="4" transform="translate(0 6)"/>
  <path d="M0 -28L-14 46A112 75 0 1 1 84 22z" fill="{main}" stroke="{main}" stroke-width="3"/>
  <path d="M-98 -36A100 64 0 0 1 -30 -90" stroke="{main +25}" stroke-width="4"/>
</g>
